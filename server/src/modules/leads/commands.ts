import {
  leadRemoved,
  leadSearchFields,
  leadUpdated,
  readContact,
  searchTextOf,
  type Lead,
  type LeadInput,
  type Removal,
} from '@support/domain';
import { memberIdOf, type Tx } from '../../core';
import { newId, nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { listEnabledChannels } from '../channels';
import { addMessage, openConversation } from '../conversations';
import { createCustomer } from '../customers';
import { COLUMNS, lockLead } from './queries';
import { routeTo } from './reach';

function logChange(tx: Tx, verb: string, { id, name }: Lead): Promise<void> {
  return recordActivity(tx, `lead.${verb}`, id, `${tx.actor.name} ${verb} the lead “${name}”`);
}

async function announce(tx: Tx, verb: string, lead: Lead): Promise<Lead> {
  await logChange(tx, verb, lead);
  tx.emit(leadUpdated, lead);
  return lead;
}

function patchLead({ db }: Tx, before: Lead, patch: Partial<Lead>): Promise<Lead> {
  const searchText = searchTextOf(leadSearchFields({ ...before, ...patch }));
  return db
    .updateTable('leads')
    .set({ ...patch, searchText, version: nextVersion })
    .where('id', '=', before.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function createLead(tx: Tx, input: LeadInput): Promise<Lead> {
  const searchText = searchTextOf(leadSearchFields(input));
  const lead = await tx.db
    .insertInto('leads')
    .values({ ...input, id: newId(), workspaceId: tx.workspaceId, stage: input.stage ?? 'new', searchText })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return announce(tx, 'created', lead);
}

export async function updateLead(tx: Tx, id: string, patch: Partial<LeadInput>): Promise<Lead> {
  return announce(tx, 'changed', await patchLead(tx, await lockLead(tx, id), patch));
}

export async function deleteLead(tx: Tx, id: string): Promise<Removal> {
  await logChange(tx, 'deleted', await lockLead(tx, id));
  await tx.db.deleteFrom('leads').where('id', '=', id).execute();
  tx.emit(leadRemoved, { id });
  return { id };
}

async function openConversationWith(tx: Tx, { name, contact, note }: Lead): Promise<string> {
  const customer = await createCustomer(tx, { name, ...readContact(contact) });
  const route = routeTo(customer, await listEnabledChannels(tx));
  const { id } = await openConversation(tx, { customer, channel: null, ...route });
  const body = [`Converted from a lead. Contact: ${contact}`, note].filter(Boolean).join('\n\n');
  await addMessage(tx, id, { kind: 'note', body, authorId: memberIdOf(tx), authorName: tx.actor.name });
  return id;
}

export async function convertLead(tx: Tx, id: string): Promise<Lead & { conversationId: string }> {
  const lead = await lockLead(tx, id);
  if (lead.conversationId) return { ...lead, conversationId: lead.conversationId };
  const conversationId = await openConversationWith(tx, lead);
  return {
    ...(await announce(tx, 'converted', await patchLead(tx, lead, { conversationId }))),
    conversationId,
  };
}
