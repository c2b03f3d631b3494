import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';

export type LeadParams = {
  Leads: undefined;
  NewLead: { stage?: string } | undefined;
  Lead: { id: string };
};

const permission = 'leads.manage';

export const leadScreens: Screens<LeadParams> = {
  Leads: {
    path: 'leads',
    title: 'Leads',
    component: secondary('LeadsScreen'),
    permission,
    menu: { group: 'Shop', icon: 'person-add-outline' },
  },
  NewLead: { path: 'leads/new', title: 'New lead', component: secondary('NewLeadScreen'), permission },
  Lead: { path: 'leads/:id', title: 'Lead', component: secondary('LeadScreen'), permission },
};
