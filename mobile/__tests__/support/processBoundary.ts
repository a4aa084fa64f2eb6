const PENDING_FOREVER = new Promise(() => undefined);

/**
 * Returns the adapters that one launch of the app uses, and a function that ends that launch as the
 * system would kill a process: the app gets no callback and no result from `device` ever again, and
 * its subscriptions and timers are cancelled.
 */
export function createProcessBoundary(device) {
  const subscriptions = [];
  let isTerminated = false;

  function guardArgument(argument) {
    if (typeof argument === 'function')
      return (...args) => (isTerminated ? undefined : argument(...args));
    return isListenerMap(argument) ? mapValues(argument, guardArgument) : argument;
  }

  function guardResult(result) {
    if (typeof result === 'function') subscriptions.push(result);
    if (typeof result?.then !== 'function') return result;
    return result.then(
      (value) => (isTerminated ? PENDING_FOREVER : guardResult(value)),
      (error) => (isTerminated ? PENDING_FOREVER : Promise.reject(error)),
    );
  }

  function guardAdapter(adapter) {
    if (typeof adapter === 'function') return adapter;
    return mapValues(adapter, (member, name) => {
      if (typeof member !== 'function') return member;
      // An axios request config holds functions that are not listeners.
      const convertArgument = name === 'httpAdapter' ? (config) => config : guardArgument;
      return (...args) => guardResult(adapter[name](...args.map(convertArgument)));
    });
  }

  return {
    adapters: mapValues(device, guardAdapter),
    terminateProcess() {
      isTerminated = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function isListenerMap(value) {
  return (
    value?.constructor === Object &&
    Object.values(value).some((member) => typeof member === 'function')
  );
}

function mapValues(object, convert) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value, key)]),
  );
}
