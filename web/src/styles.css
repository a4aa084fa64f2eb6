@import 'tailwindcss' source('.');
@import 'maplibre-gl/dist/maplibre-gl.css' layer(base);
@import '@fontsource/barlow-condensed/600.css';
@config '../tailwind.config.ts';

@custom-variant night (&:where([data-theme='night'] *));

@theme {
  --font-sans: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, system-ui, sans-serif;
  --font-title: 'Barlow Condensed', var(--font-sans);
}

@utility title {
  @apply font-title font-semibold wrap-anywhere;
}

/* A card that floats over the map or the page. */
@utility surface {
  @apply rounded-md border border-strong-border bg-card text-text;
}

/* The dark plate behind the buttons on the map. */
@utility control-plate {
  @apply rounded-md border border-map-control-border bg-map-control p-1 text-on-map-control;
}

@utility selected-pin {
  @apply rounded-pill border-2 border-on-accent ring-4 ring-accent;
}

@utility keycap {
  @apply min-w-5.5 rounded-xs border border-strong-border px-1 text-center font-sans text-xs leading-5 text-secondary-text;
}

@layer base {
  :root[data-theme='light'] {
    color-scheme: light;
  }

  :root:is([data-theme='dark'], [data-theme='night']) {
    color-scheme: dark;
  }

  /* Tints whatever has colours of its own, such as photos and swatches. */
  :root[data-theme='night'] body::after {
    @apply pointer-events-none fixed inset-0 z-100 bg-text mix-blend-multiply;
    content: '';
  }

  body {
    @apply bg-screen text-sm text-text antialiased;
  }

  button:enabled {
    cursor: pointer;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent-text;
  }

  .lucide {
    @apply size-4.5 shrink-0;
  }
}

@layer components {
  .maplibregl-map {
    font: inherit;
  }

  .maplibregl-canvas:focus-visible {
    @apply -outline-offset-2;
  }

  /* Shows where Enter clicks, while the keyboard controls the map. */
  .keyboard-crosshair {
    @apply pointer-events-none absolute inset-0 m-auto hidden size-7 rounded-pill bg-map-panel/60 text-text;
  }

  .maplibregl-map:has(.maplibregl-canvas:focus-visible) .keyboard-crosshair {
    @apply block;
  }

  .maplibregl-ctrl-scale {
    @apply mr-3 mb-9 border-text bg-map-panel text-[11px] leading-4 text-text @max-2xl:mb-26;
  }
}
