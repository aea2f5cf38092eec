import * as listRowModule from '@/components/ui/ListRow';

/** Records the title of every `ListRow` render. Call it before rendering, so that the component's type stays the same. */
export function recordListRowRenders(): { clear(): void; getTitles(): string[] } {
  const spy = jest.spyOn(listRowModule, 'ListRow');
  return {
    clear: () => void spy.mockClear(),
    getTitles: () => [...new Set(spy.mock.calls.map(([props]) => props.title))],
  };
}
