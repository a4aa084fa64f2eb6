import { systemClock } from '@sidehill/core/clock';
import { mountApp } from '@sidehill/web/mountApp';
import { createFakeBilling } from '../mobile/fakes/fakeBilling';

mountApp({ clock: systemClock, createBilling: (api) => createFakeBilling(api, systemClock) });
