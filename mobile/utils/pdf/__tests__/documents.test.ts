import { describe, expect, test } from 'vitest';

import {
  buildPermissionPayload,
  buildRectangle,
} from '../../../../core/permissions/__tests__/permissionFixtures';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import { buildFinishedHunt } from '../../../test-utils/buildFinishedHunt';
import { GRANTED } from '../../../test-utils/insertPermission';
import { createMeasureFormatters } from '../../measureFormatters';
import { buildFindRecords } from '../findRecords';
import { buildLandownerReport } from '../landownerReport';
import { renderPdfHtml } from '../pdfDocument';
import { PDF_STYLESHEET } from '../pdfStylesheet';
import { buildPermissionCopy } from '../permissionCopy';

const MARKUP = '"></title><script>alert(1)</script>';
const formatters = createMeasureFormatters('metric');

function renderDocument(document) {
  return renderPdfHtml(document, new Map(), '8 Jan 2027');
}

function buildFind(overrides = {}) {
  return buildFindInput({ utcOffsetMinutes: 0, ...overrides });
}

function fillFields(fields, text) {
  return Object.fromEntries(fields.map((field) => [field, text]));
}

function buildFindWithText(text) {
  return buildFind(
    fillFields(['title', 'notes', 'estAge', 'detectorReading', 'reportReference'], text),
  );
}

function renderReport(overrides) {
  const summary = {
    site: { name: 'Long Meadow' },
    visits: [buildFinishedHunt()],
    finds: [],
    ...overrides,
  };
  return renderDocument(
    buildLandownerReport(summary, { firstDate: '2027-01-01', lastDate: '2027-01-02' }, formatters),
  );
}

function renderCopy(overrides, state = 'granted') {
  return renderDocument(
    buildPermissionCopy({ permission: buildPermissionPayload(overrides), state }, formatters),
  );
}

function buildRecords(finds) {
  return buildFindRecords(
    finds.map((find) => ({ find, site: null, companions: [] })),
    formatters,
  );
}

describe('the landowner’s report', () => {
  test('is the same with and without positions and typed text', () => {
    const position = 'SP 41829 30566';
    const huntTexts = fillFields(['siteName', 'notes', 'detectorDescription'], position);

    const report = renderReport({
      site: { name: 'Long Meadow', notes: position, boundary: buildRectangle(200, 100) },
      visits: [
        buildFinishedHunt({
          ...huntTexts,
          bbox: [-1.4, 51.9, -1.3, 52],
          simplifiedTrack: ['_p~iF~ps|U'],
        }),
      ],
      finds: [buildFindWithText(position)],
    });

    expect(report).toContain('No. 1 · 2 Jan 2027');
    expect(report).toBe(
      renderReport({ finds: [buildFind({ lat: null, lon: null, accuracyM: null })] }),
    );
  });

  test('selects finds by their date in the field', () => {
    const createdAt = '2027-01-02T23:30:00.000Z';
    const finds = [
      buildFind({ createdAt }),
      buildFind({ createdAt, findNumber: 2, utcOffsetMinutes: 60 }),
    ];

    expect(renderReport({ finds }).match(/No\. \d/g)).toEqual(['No. 1']);
  });

  test('states the trash removed', () => {
    const visit = buildFinishedHunt({ trashKg: 2.5 });
    const finds = [buildFind({ category: 'trash', quantity: 12, huntId: visit.id })];

    expect(renderReport({ visits: [visit], finds })).toContain('12 pieces, weighing 2.5 kg');
  });
});

describe('a permission copy', () => {
  test('has the signature of a signed permission', () => {
    expect(renderCopy(GRANTED)).toMatch(/signed by[^]*Farm Office/);
  });

  test.each(['verbal', 'paper'])('says that a %s agreement is unsigned', (agreementType) => {
    const copy = renderCopy({ status: 'granted', agreementType });

    expect(copy).toContain('The landowner has not signed');
    expect(copy).not.toContain('signed by');
  });

  test("says that an answer which the server lost is the user's own copy", () => {
    const copy = renderCopy({ ...GRANTED, agreementType: 'copy' });

    expect(copy).toMatch(/own copy of an approval in the name of Farm Office.* cannot confirm/);
    expect(copy).not.toContain('signed by');
  });

  test.each(['expired', 'revoked'])('says that the permission is %s', (state) => {
    expect(renderCopy(GRANTED, state)).toContain(state);
  });
});

describe('find records', () => {
  test.each(['SP 41829 30566', '51.97200, -1.39250', '±4 m', '1.4 g', '18 cm'])(
    'have %s',
    (expectedText) => {
      const document = buildRecords([buildFind({ weightKg: 0.0014, depthCm: 18 })]);

      expect(renderDocument(document)).toContain(expectedText);
    },
  );

  test('load every find’s first photo before any second one', () => {
    const finds = [buildFind({ photoKeys: ['a1', 'a2'] }), buildFind({ photoKeys: ['b1'] })];

    expect(buildRecords(finds).photoKeys).toEqual(['a1', 'b1', 'a2']);
  });
});

test.each([
  ['a report', renderReport({ site: { name: MARKUP } })],
  ['a find record', renderDocument(buildRecords([buildFindWithText(MARKUP)]))],
  [
    'a permission copy',
    renderCopy({
      ...GRANTED,
      ...fillFields(
        ['siteName', 'ownerName', 'ownerContact', 'requesterName', 'conditions', 'signatureName'],
        MARKUP,
      ),
    }),
  ],
])('markup stays text in %s', (_name, html) => {
  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script');
});

test('the stylesheet has no character that escaping changes', () => {
  expect(renderReport({})).toContain(PDF_STYLESHEET);
});
