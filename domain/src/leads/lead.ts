import type { InferType } from 'yup';
import { byId, type Collection, type Page, type Removal, type Versioned } from '../contract/collection';
import { endpoint } from '../contract/endpoint';
import { liveEvent } from '../contract/event';
import { choice, form, optionalText, requiredText, searchFields } from '../inputs';
import { containsWords } from '../text';

export const LEAD_STAGES = ['new', 'contacted', 'qualified', 'won', 'lost'] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

export interface Lead extends Versioned {
  name: string;
  /** Free text. An e-mail address or a phone number in it is how a channel reaches them. */
  contact: string;
  stage: LeadStage;
  note: string | null;
  /** Set once the lead is converted. */
  conversationId: string | null;
}

export const leadInput = form({
  name: requiredText('Name', 120),
  contact: requiredText('Contact', 254),
  stage: choice('Stage', LEAD_STAGES),
  note: optionalText('Note', 2000),
});
export type LeadInput = InferType<typeof leadInput>;

const leadFilter = form({ ...searchFields, stage: choice('Stage', LEAD_STAGES) });
export type LeadFilter = InferType<typeof leadFilter>;

export const leadSearchFields = ({ name, contact, note }: LeadInput) => [name, contact, note ?? null];

const access = 'leads.manage';

export const leadUpdated = liveEvent<Lead>('lead.updated', access);
export const leadRemoved = liveEvent<Removal>('lead.removed', access);

export const leadApi = {
  list: endpoint({
    method: 'GET',
    path: '/leads',
    access,
    summary: 'List or search leads, by stage',
    query: leadFilter,
  }).returns<Page<Lead>>(),
  get: endpoint({ method: 'GET', path: '/leads/:id', access, summary: 'Read a lead' }).returns<Lead>(),
  create: endpoint({
    method: 'POST',
    path: '/leads',
    access,
    summary: 'Create a lead',
    body: leadInput,
  }).returns<Lead>(),
  update: endpoint({
    method: 'PATCH',
    path: '/leads/:id',
    access,
    summary: 'Change a lead',
    body: leadInput.partial(),
  }).returns<Lead>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/leads/:id',
    access,
    summary: 'Delete a lead; its conversation stays',
  }).returns<Removal>(),
  convert: endpoint({
    method: 'POST',
    path: '/leads/:id/convert',
    access: 'leads.convert',
    summary: 'Make a customer and a conversation of a lead, once; nothing is sent',
  }).returns<Lead & { conversationId: string }>(),
};

export const leads: Collection<Lead, LeadFilter> = {
  name: 'leads',
  list: leadApi.list,
  get: leadApi.get,
  changedBy: [leadUpdated],
  removedBy: leadRemoved,
  belongs: (lead, { stage, q }) =>
    (!stage || lead.stage === stage) && containsWords(leadSearchFields(lead), q),
  sortKey: byId,
};
