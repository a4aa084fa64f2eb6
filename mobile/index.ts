// `expo` installs the globals, such as URL and TextDecoder, that the other imports use.
import 'expo';
import { createNativeAdapters } from '@/lib/services/nativeAdapters';
import { registerApp } from '@/lib/services/registerApp';

registerApp(createNativeAdapters());
