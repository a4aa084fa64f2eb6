type ShutdownHook = () => void | Promise<void>;

/** Releases what routes hold open, such as timers, files and LISTEN connections. */
export interface ShutdownHooks {
  addHook(hook: ShutdownHook): void;
  /** Runs each hook once, in the reverse of the order in which they were added. */
  runHooks(): Promise<void>;
}

export function createShutdownHooks(): ShutdownHooks {
  const hooks: ShutdownHook[] = [];
  return {
    addHook(hook) {
      hooks.unshift(hook);
    },
    async runHooks() {
      for (const hook of hooks.splice(0)) await hook();
    },
  };
}

/** The listeners stay, because npm forwards a Ctrl-C that the process has already received. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
