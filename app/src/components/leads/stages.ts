import { LEAD_STAGES, type LeadStage } from '@support/domain';

export const STAGE_NAMES: Record<LeadStage, string> = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  won: 'Won',
  lost: 'Lost',
};

export const STAGE_CHOICES = LEAD_STAGES.map((value) => ({ value, label: STAGE_NAMES[value] }));
