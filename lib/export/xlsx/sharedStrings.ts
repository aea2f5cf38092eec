import { escapeText, SPREADSHEET_NAMESPACE, XML_DECLARATION } from './xml';

/** The workbook's distinct texts. A text cell holds an index into this table, so it is never a formula. */
export class SharedStrings {
  private readonly indexByText = new Map<string, number>();
  private referenceCount = 0;

  /** Returns the index of `text`, which is appended if it is new. */
  addText(text: string): number {
    this.referenceCount += 1;
    let index = this.indexByText.get(text);
    if (index === undefined) {
      index = this.indexByText.size;
      this.indexByText.set(text, index);
    }
    return index;
  }

  get uniqueCount(): number {
    return this.indexByText.size;
  }

  /** Yields the start of the part, one fragment per text, and the end. */
  *generateXml(): Generator<string> {
    yield `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}" count="${this.referenceCount}" uniqueCount="${this.uniqueCount}">`;
    for (const text of this.indexByText.keys()) {
      const hasSignificantSpace = /^\s|\s$|\n/.test(text);
      yield `<si><t${hasSignificantSpace ? ' xml:space="preserve"' : ''}>${escapeText(text)}</t></si>`;
    }
    yield '</sst>';
  }
}
