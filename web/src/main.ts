import './configureZod';
import { createBackendBilling } from '@sidehill/core/account';
import { systemClock } from '@sidehill/core/clock';
import { mountApp } from './mountApp';

mountApp({ clock: systemClock, createBilling: createBackendBilling });
