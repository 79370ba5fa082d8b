ALTER TABLE compliance_regions
  -- Null unless the law limits how deep a detectorist may dig.
  ADD max_depth_cm integer CHECK (max_depth_cm > 0);

ALTER TABLE compliance_rules
  -- Both are null unless every matching find must be reported within a fixed period.
  ADD report_period_count integer CHECK (report_period_count > 0),
  ADD report_period_unit text CHECK (report_period_unit IN ('hour', 'day')),
  ADD CHECK ((report_period_count IS NULL) = (report_period_unit IS NULL));

UPDATE compliance_regions SET max_depth_cm = 30 WHERE id = 'netherlands';

DELETE FROM compliance_rules WHERE region IN (
  'england-wales', 'scotland', 'northern-ireland', 'ireland', 'us-federal',
  'denmark', 'norway', 'sweden', 'netherlands', 'france'
);

WITH scopes (scope, categories) AS (VALUES
  ('all', ARRAY['coin', 'relic', 'jewelry', 'button', 'token', 'other']),
  ('coins', ARRAY['coin']),
  ('objects', ARRAY['relic', 'jewelry', 'button', 'token', 'other'])
), rules (region, scope, priority, min_age_years, cutoff_year, message, source_name, source_url) AS (VALUES
  ('england-wales', 'all', 1, 200, NULL,
    'Gold, silver and hoards can be treasure from 300 years old, and exceptional finds from 200. Tell the coroner within 14 days. Your Finds Liaison Officer can help.',
    'Treasure Act 1996', 'https://www.legislation.gov.uk/ukpga/1996/24/crossheading/meaning-of-treasure'),
  ('scotland', 'all', 1, NULL, NULL,
    'The Crown can claim an ownerless find of any age or material. Tell the Treasure Trove Unit promptly.',
    'Treasure Trove Scotland', 'https://treasuretrovescotland.co.uk/found-something'),
  ('northern-ireland', 'all', 2, NULL, NULL,
    'Report an archaeological object and hand it in within 14 days, to National Museums NI, the Historic Environment Division or the police. Suspected treasure goes to the coroner instead.',
    'Department for Communities', 'https://www.communities-ni.gov.uk/articles/finding-and-reporting-archaeological-objects-including-treasure'),
  ('ireland', 'all', 2, NULL, NULL,
    'Report an archaeological object to the National Museum within 96 hours. Leave it where it is, unless moving it is needed to protect it.',
    'National Monuments (Amendment) Act 1994, s. 19', 'https://www.irishstatutebook.ie/1994/en/act/pub/0017/sec0019.html'),
  ('us-federal', 'all', 1, 100, NULL,
    'On public and tribal land, digging up or removing an archaeological object aged 100 years or more needs a permit. Leave it in place.',
    '16 U.S.C. § 470ee', 'https://uscode.house.gov/view.xhtml?req=granuleid:USC-prelim-title16-section470ee'),
  ('us-federal', 'all', 2, 50, NULL,
    'National forests may also protect younger objects. Leave it in place, and ask the land’s manager.',
    '36 CFR part 261', 'https://www.ecfr.gov/current/title-36/chapter-II/part-261'),
  ('denmark', 'all', 1, NULL, NULL,
    'An object or coin from the past is danefæ if its material is valuable or it matters to cultural history. It must go to the National Museum at once, and your local museum accepts it.',
    'National Museum of Denmark', 'https://natmus.dk/salg-og-ydelser/museumsfaglige-ydelser/danefae/udbetaling-af-danefaedusoer/'),
  ('norway', 'coins', 1, NULL, 1650,
    'Coins from before 1650 belong to the state. Tell the police or the heritage authority as soon as you can.',
    'Kulturminneloven, §§ 12–13', 'https://lovdata.no/dokument/NL/lov/1978-06-09-50'),
  ('norway', 'objects', 1, NULL, 1537,
    'Objects from before 1537 belong to the state. Tell the police or the heritage authority as soon as you can.',
    'Kulturminneloven, §§ 12–13', 'https://lovdata.no/dokument/NL/lov/1978-06-09-50'),
  ('norway', 'objects', 2, NULL, 1918,
    'Sámi objects from 1917 or earlier belong to the state. Tell the police or the heritage authority as soon as you can.',
    'Kulturminneloven, §§ 12–13', 'https://lovdata.no/dokument/NL/lov/1978-06-09-50'),
  ('sweden', 'all', 1, NULL, 1850,
    'Tell the county administrative board or the police promptly about a find from before 1850 that contains gold, silver or copper, or lay with others, and about anything from an ancient monument.',
    'Kulturmiljölag, chapter 2', 'https://www.riksdagen.se/sv/dokument-och-lagar/dokument/svensk-forfattningssamling/sfs-1988-950'),
  ('netherlands', 'all', 1, NULL, NULL,
    'Dig no deeper than 30 cm. Report an archaeological find to the heritage agency RCE as soon as you can, and keep it available for study for six months.',
    'Information and Heritage Inspectorate', 'https://www.inspectie-oe.nl/onderwerpen/metaaldetectoramateurs'),
  ('france', 'all', 1, NULL, NULL,
    'You and the landowner must tell the mayor at once about a find of prehistoric, historical, artistic or archaeological interest.',
    'Code du patrimoine, L531-14', 'https://www.legifrance.gouv.fr/codes/texte_lc/LEGITEXT000006074236')
)
INSERT INTO compliance_rules
  (region, category, priority, min_age_years, cutoff_year, message, source_name, source_url)
SELECT region, unnest(categories), priority, min_age_years, cutoff_year, message, source_name, source_url
FROM rules JOIN scopes USING (scope);

-- Neither law names an age. A find dated to this century keeps the notice, but starts no countdown.
INSERT INTO compliance_rules
  (region, category, priority, cutoff_year, report_period_count, report_period_unit,
   message, source_name, source_url)
SELECT region, category, 1, 2000, period_count, period_unit, message, source_name, source_url
FROM compliance_rules
JOIN (VALUES ('northern-ireland', 14, 'day'), ('ireland', 96, 'hour'))
  AS periods (region, period_count, period_unit) USING (region);
