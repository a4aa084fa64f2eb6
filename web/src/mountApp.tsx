import './styles.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { type AppAdapters, createAppServices } from './services/appServices';

/** Builds the services once and renders the app into the element with the id `app`. */
export function mountApp(adapters: AppAdapters): void {
  createRoot(document.getElementById('app')!).render(
    <StrictMode>
      <App services={createAppServices(adapters)} />
    </StrictMode>,
  );
}
