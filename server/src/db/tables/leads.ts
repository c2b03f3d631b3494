export type LeadTables = Record<never, never>;
