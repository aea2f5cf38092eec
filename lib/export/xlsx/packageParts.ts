import { getColumnName, type Sheet } from './sheet';
import { STYLES_XML } from './styles';
import { escapeText, SPREADSHEET_NAMESPACE, XML_DECLARATION } from './xml';

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const WORKBOOK_PATH = 'xl/workbook.xml';
const STYLES_PATH = 'xl/styles.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** `type` is the last segment of both the part's relationship type and its content type. */
interface PartReference {
  path: string;
  type: string;
}

export function getWorksheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

function buildContentTypes(parts: PartReference[]): string {
  const overrides = parts.map(
    ({ path, type }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return [
    `${XML_DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...overrides,
    '</Types>',
  ].join('');
}

/** The part at index N gets the id `rId<N + 1>`. Targets are relative to `baseDirectory`. */
function buildRelationships(baseDirectory: string, parts: PartReference[]): string {
  const relationships = parts.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path.slice(baseDirectory.length)}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

/** Excel needs this hidden name to sort through a sheet's filter buttons. */
function buildFilterName(sheet: Sheet, sheetIndex: number): string {
  const range = `$A$1:$${getColumnName(sheet.columns.length - 1)}$${sheet.rowCount + 1}`;
  return `<definedName name="_xlnm._FilterDatabase" localSheetId="${sheetIndex}" hidden="1">'${escapeText(sheet.name)}'!${range}</definedName>`;
}

function buildWorkbookXml(sheets: readonly Sheet[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) => `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return [
    `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">`,
    '<workbookPr/><bookViews><workbookView/></bookViews>',
    `<sheets>${sheetElements.join('')}</sheets>`,
    `<definedNames>${sheets.map(buildFilterName).join('')}</definedNames>`,
    '</workbook>',
  ].join('');
}

/** Returns, by path, the XML of every part other than the worksheets and the shared strings. */
export function buildPackageParts(sheets: readonly Sheet[]): Record<string, string> {
  const workbookParts = [
    ...sheets.map((_, index) => ({ path: getWorksheetPath(index), type: 'worksheet' })),
    { path: STYLES_PATH, type: 'styles' },
    { path: SHARED_STRINGS_PATH, type: 'sharedStrings' },
  ];
  return {
    '[Content_Types].xml': buildContentTypes([{ path: WORKBOOK_PATH, type: 'sheet.main' }, ...workbookParts]),
    '_rels/.rels': buildRelationships('', [{ path: WORKBOOK_PATH, type: 'officeDocument' }]),
    [WORKBOOK_PATH]: buildWorkbookXml(sheets),
    'xl/_rels/workbook.xml.rels': buildRelationships('xl/', workbookParts),
    [STYLES_PATH]: STYLES_XML,
  };
}
