export const campaigns = `
  CREATE TABLE campaign_progress (
    campaign_id TEXT PRIMARY KEY,
    progress TEXT NOT NULL
  ) STRICT
`;
