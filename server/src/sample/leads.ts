import type { LeadInput } from '@support/domain';
import { createLead } from '../modules/leads';
import type { SampleShop } from './shop';

const DAY = 24 * 60;

/** Oldest first. */
const LEADS: LeadInput[] = [
  {
    name: 'Harbour Dental',
    contact: 'frontdesk@harbourdental.example',
    stage: 'lost',
    note: 'Went with artificial plants: the waiting room has no window.',
  },
  {
    name: 'Café Alder',
    contact: 'tomas@cafealder.example',
    stage: 'won',
    note: 'Twelve hanging pothos for the terrace. Ask about repotting in spring.',
  },
  {
    name: 'Priya Raman',
    contact: 'priya@northlightstudio.example',
    stage: 'qualified',
    note: 'Furnishing an office for forty people. Wants low-light plants and a monthly care visit.',
  },
  {
    name: 'Jonas Weber',
    contact: '+1 202 555 0143',
    stage: 'contacted',
    note: 'Sixty small succulents as wedding favours. Waiting for the date.',
  },
  {
    name: 'Amara Diallo',
    contact: 'amara.diallo@mail.example',
    note: 'Asked at the market about terrarium workshops.',
  },
];

export async function addSampleLeads(shop: SampleShop): Promise<void> {
  for (const [index, lead] of LEADS.entries()) {
    await shop.at((LEADS.length - index) * 2 * DAY, (tx) => createLead(tx, lead), shop.team[0]);
  }
}
