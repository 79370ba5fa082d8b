CREATE TABLE compliance_regions (
  id text PRIMARY KEY CHECK (id ~ '^[a-z-]{1,40}$' AND id <> 'other'),
  name text NOT NULL UNIQUE,
  -- Null unless searching or digging itself requires an official permit.
  permit_notice text
);

-- A find gets the message of the matching rule with the lowest priority value.
CREATE TABLE compliance_rules (
  region text NOT NULL REFERENCES compliance_regions ON DELETE CASCADE,
  category text NOT NULL
    CHECK (category IN ('coin', 'relic', 'jewelry', 'button', 'token', 'other')),
  priority integer NOT NULL,
  min_age_years integer CHECK (min_age_years > 0),
  cutoff_year integer CHECK (cutoff_year > 0),
  message text NOT NULL,
  source_name text NOT NULL,
  source_url text NOT NULL CHECK (source_url ~ '^https?://'),
  PRIMARY KEY (region, category, priority),
  CHECK (min_age_years IS NULL OR cutoff_year IS NULL)
);

INSERT INTO compliance_regions (id, name, permit_notice) VALUES
  ('england-wales', 'England and Wales', NULL),
  ('scotland', 'Scotland', NULL),
  ('northern-ireland', 'Northern Ireland', 'Digging for archaeological objects needs a license.'),
  ('ireland', 'Ireland', 'Searching needs the Minister’s consent.'),
  ('us-federal', 'US federal land', 'Removing artifacts needs a permit. National parks ban detectors.'),
  ('denmark', 'Denmark', NULL),
  ('norway', 'Norway', NULL),
  ('sweden', 'Sweden', 'Using a detector needs a permit.'),
  ('netherlands', 'Netherlands', NULL),
  ('france', 'France', 'Searching needs official authorization.');

WITH scopes (scope, categories) AS (VALUES
  ('all', ARRAY['coin', 'relic', 'jewelry', 'button', 'token', 'other']),
  ('coins', ARRAY['coin']),
  ('objects', ARRAY['relic', 'jewelry', 'button', 'token', 'other'])
), rules (region, scope, priority, min_age_years, cutoff_year, message, source_name, source_url) AS (VALUES
  ('england-wales', 'all', 1, 200, NULL,
    'Some finds aged 200 years or more are treasure and must be reported to the coroner within 14 days. Your Finds Liaison Officer can advise.',
    'National Council for Metal Detecting', 'https://www.ncmd.co.uk/detecting-advice/treasure-law'),
  ('scotland', 'coins', 1, NULL, NULL,
    'Tell the Treasure Trove Unit promptly about any significant find. Its guidance excuses single coins made after 1707.',
    'Treasure Trove Scotland', 'https://treasuretrovescotland.co.uk/found-something'),
  ('scotland', 'objects', 1, NULL, NULL,
    'A significant object of any age can be treasure trove. Tell the Treasure Trove Unit promptly.',
    'Treasure Trove Scotland', 'https://treasuretrovescotland.co.uk/found-something'),
  ('northern-ireland', 'all', 1, NULL, NULL,
    'Archaeological objects must be reported within 14 days to National Museums NI, the Historic Environment Division or the police.',
    'Department for Communities', 'https://www.communities-ni.gov.uk/articles/protecting-northern-irelands-archaeology'),
  ('ireland', 'all', 1, NULL, NULL,
    'Archaeological objects, even from the 20th century, must be reported to the National Museum within 96 hours.',
    'Kildare Archaeological Society', 'http://kildarearchsoc.ie/?p=3276'),
  ('us-federal', 'all', 1, 100, NULL,
    'On federal and tribal land, archaeological objects aged 100 years or more can’t be removed without a permit. Leave them in place.',
    'TreasureNet forum', 'https://www.treasurenet.com/threads/50-year-coin-restriction.15766'),
  ('us-federal', 'all', 2, 50, NULL,
    'National forests may protect objects aged 50 years or more. Leave them in place.',
    'TreasureNet forum', 'https://www.treasurenet.com/threads/50-year-coin-restriction.15766'),
  ('denmark', 'coins', 1, 100, NULL,
    'Coins from before 1536, hoards, gold coins and large silver coins can be danefæ. Hand those in at your local museum right away.',
    'National Museum of Denmark', 'https://issuu.com/nationalmuseet/docs/danefae'),
  ('denmark', 'objects', 1, 100, NULL,
    'Old objects of valuable material or cultural importance can be danefæ. Hand those in at your local museum right away.',
    'National Museum of Denmark', 'https://issuu.com/nationalmuseet/docs/danefae'),
  ('norway', 'coins', 1, NULL, 1650,
    'Coins from before 1650 must be reported promptly to the county authority.',
    'Møre og Romsdal County', 'https://mrfylke.no/kultur-folkehelse-og-tannhelse/kulturarv/arkeologi/bruk-av-metalldetektor'),
  ('norway', 'objects', 1, NULL, 1537,
    'Objects from before 1537 must be reported promptly to the county authority. Sámi objects from 1917 or earlier go to Sametinget.',
    'Møre og Romsdal County', 'https://mrfylke.no/kultur-folkehelse-og-tannhelse/kulturarv/arkeologi/bruk-av-metalldetektor'),
  ('norway', 'objects', 2, NULL, 1918,
    'If this is a Sámi object from 1917 or earlier, report it to Sametinget.',
    'Sametinget', 'https://sametinget.no/kultuvrramujtto-ja-huonajsuodjalus/le-gus-gavnnam-majdik-mij-la-boares/gjenstandsfunn/'),
  ('sweden', 'all', 1, NULL, 1850,
    'If a find may be from before 1850, stop searching right away and tell the county administrative board.',
    'Halland County Administrative Board', 'http://www.lansstyrelsen.se/Halland/Sv/samhallsplanering-och-kulturmiljo/arkeologi-och-fornlamningar/Pages/metallsokare.aspx'),
  ('netherlands', 'all', 1, NULL, NULL,
    'Archaeological finds must be reported to the heritage agency RCE or to Portable Antiquities of the Netherlands.',
    'Archeologie Online', 'https://archeologieonline.nl/artikelen/regels-voor-opgraven-en-vondsten'),
  ('france', 'all', 1, NULL, NULL,
    'Finds of historical, artistic, archaeological or numismatic interest must be reported to the mayor right away.',
    'Archéaunis, on article L531-14', 'https://archeaunis.blogspot.com/p/locaux.html')
)
INSERT INTO compliance_rules
  (region, category, priority, min_age_years, cutoff_year, message, source_name, source_url)
SELECT region, unnest(categories), priority, min_age_years, cutoff_year, message, source_name, source_url
FROM rules JOIN scopes USING (scope);
