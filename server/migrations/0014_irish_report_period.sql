-- Section 101 of the Historic and Archaeological Heritage and Miscellaneous Provisions Act 2023
-- replaces the 96 hours of the 1994 Act with 72. The shorter period satisfies whichever is in force.
UPDATE compliance_rules SET
  message = 'Report an archaeological object to the National Museum within 72 hours. Leave it where it is, unless moving it is needed to protect it.',
  source_name = 'Historic and Archaeological Heritage Act 2023, s. 101',
  source_url = 'https://revisedacts.lawreform.ie/eli/2023/act/26/revised/en/html'
WHERE region = 'ireland';

UPDATE compliance_rules SET report_period_count = 72
WHERE region = 'ireland' AND report_period_count = 96;
