import { MapProvider } from '@vis.gl/react-maplibre';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../services/context';
import { FailureScreen } from '../../ui/FailureScreen';
import { Toasts } from '../../ui/Toasts';
import { CoverageNotice } from '../map/CoverageNotice';
import { MapControls } from '../map/MapControls';
import { MapStatusBar } from '../map/MapStatusBar';
import { MapView } from '../map/MapView';
import { RecordLayers } from '../records/RecordLayers';
import { SearchBox } from '../search/SearchBox';
import { Sidebar } from '../sidebar/Sidebar';
import { SidebarToggle } from '../sidebar/SidebarToggle';
import { ImportDropZone } from '../transfer/ImportDropZone';
import { ActiveDialog } from './ActiveDialog';
import { ActivePanel } from './ActivePanel';
import { Toolbar } from './Toolbar';

/** The signed-in screen: the record sidebar beside a map that fills the window. */
export function Workspace(): ReactNode {
  const loadState = useStore(useAccount().recordCache.store, (state) => state.loadState);

  if (loadState === 'loading') return null;
  if (loadState === 'failed') {
    return (
      <FailureScreen
        title="Can't open your saved items"
        message="Allow this site to store data in your browser's settings, then reload."
      />
    );
  }
  return (
    <MapProvider>
      <ImportDropZone>
        <Sidebar />
        <main className="@container relative min-w-0 flex-1 max-md:peer-not-[[hidden]]:invisible">
          <MapView>
            <RecordLayers />
            {/* On a narrow map the panel is a sheet that replaces the toolbar. */}
            <div className="peer/panel pointer-events-none absolute inset-x-3 top-3 bottom-9 z-10 flex flex-col gap-2 *:pointer-events-auto @2xl:bottom-26 @2xl:w-84 @4xl:bottom-9">
              <SearchBox leadingButton={<SidebarToggle />} />
              <ActivePanel />
            </div>
            <Toolbar />
            <MapControls />
            <CoverageNotice />
            <MapStatusBar />
          </MapView>
        </main>
        <ActiveDialog />
      </ImportDropZone>
      <Toasts />
    </MapProvider>
  );
}
