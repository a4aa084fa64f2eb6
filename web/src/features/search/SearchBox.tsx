import { clsx } from 'clsx';
import { useCombobox } from 'downshift';
import { Search } from 'lucide-react';
import { type ReactNode, useId, useState } from 'react';
import { useAccount } from '../../services/context';
import { createSelectionPanel } from '../../services/workspace';
import { fromLngLat, showPosition } from '../map/camera';
import { useMapInstance } from '../map/hooks';
import { useShowRecords } from '../records/useShowRecords';
import { useShortcut } from '../shell/useShortcut';
import { SearchResultRow } from './SearchResultRow';
import { SearchStatus } from './SearchStatus';
import { type SearchQuery, type SearchResult, useSearchResults } from './useSearchResults';

export function SearchBox({ leadingButton }: { leadingButton: ReactNode }): ReactNode {
  const { placeSearch, workspace } = useAccount();
  const map = useMapInstance();
  const showRecords = useShowRecords();
  const inputId = useId();
  const [query, setQuery] = useState<SearchQuery>({ text: '', origin: null });
  const results = useSearchResults(query);
  useShortcut('slash', () => document.getElementById(inputId)?.focus());

  function searchFor(text: string): void {
    const origin = fromLngLat(map.getCenter());
    setQuery({ text, origin });
    placeSearch.search(text, origin);
  }

  function openResult(result: SearchResult): void {
    searchFor('');
    if (result.savedRecord) {
      workspace.requestPanel(createSelectionPanel([result.key]));
      showRecords([result.savedRecord]);
    } else {
      workspace.requestPanel({ kind: 'point', position: result.position, name: result.placeName });
      showPosition(map, result.position);
    }
  }

  const { isOpen, highlightedIndex, getLabelProps, getInputProps, getMenuProps, getItemProps } =
    useCombobox({
      inputId,
      items: results,
      inputValue: query.text,
      selectedItem: null,
      defaultHighlightedIndex: 0,
      itemToString: (result) => result?.title ?? '',
      onStateChange({ type }) {
        if (type === useCombobox.stateChangeTypes.InputKeyDownEscape) searchFor('');
      },
      onSelectedItemChange({ selectedItem, type }) {
        // Downshift also selects the highlighted row when the field loses focus.
        if (selectedItem && type !== useCombobox.stateChangeTypes.InputBlur)
          openResult(selectedItem);
      },
    });
  const isExpanded = isOpen && query.text.trim() !== '';

  return (
    <search className="relative z-10 @max-2xl:mr-14.5">
      <div className="surface flex h-12.5 items-center gap-2 pr-3 pl-1.5 -outline-offset-1 outline-accent-text has-[input:focus]:outline-2">
        {leadingButton}
        <label {...getLabelProps()} className="border-l border-border pl-3 text-tertiary-text">
          <Search />
          <span className="sr-only">Search</span>
        </label>
        <input
          {...getInputProps({ onChange: ({ currentTarget }) => searchFor(currentTarget.value) })}
          aria-expanded={isExpanded}
          // Downshift names the first row even when there is none.
          {...(results.length === 0 && { 'aria-activedescendant': undefined })}
          placeholder="Search places or coordinates"
          spellCheck={false}
          className="h-full min-w-0 flex-1 text-ellipsis outline-none placeholder:text-tertiary-text"
        />
        <kbd aria-hidden className="keycap @max-2xl:hidden">
          /
        </kbd>
      </div>
      <div
        className={clsx(
          'surface absolute inset-x-0 top-14.5 overflow-hidden @max-2xl:-right-14.5',
          !isExpanded && 'hidden',
        )}
      >
        <ul {...getMenuProps()} className="max-h-[55dvh] overflow-y-auto p-1.5 empty:hidden">
          {results.map((result, index) => (
            <SearchResultRow
              key={result.key}
              {...getItemProps({ item: result, index })}
              aria-selected={index === highlightedIndex}
              result={result}
            />
          ))}
        </ul>
        <SearchStatus hasResults={results.length > 0} onRetry={() => searchFor(query.text)} />
      </div>
    </search>
  );
}
