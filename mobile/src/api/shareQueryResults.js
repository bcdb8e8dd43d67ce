/**
 * Returns `watchDocument` and `watchQuery` such that a document which an open query holds has no
 * listener of its own. Firestore bills a change once for each listener that receives it.
 */
export function shareQueryResults(client) {
  const openQueries = new Set();
  const queryChangeHandlers = new Set();

  function watchQuery(descriptor, range, { onData, onError }) {
    const query = { path: descriptor.path, result: null, isStale: false };

    function setResult(result) {
      query.result = result;
      query.isStale = false;
      queryChangeHandlers.forEach((handleQueryChange) => handleQueryChange(query));
    }

    openQueries.add(query);
    const stopListener = client.watchQuery(descriptor, range, {
      onData(result) {
        onData(result);
        // `onData` may have stopped this query.
        if (openQueries.has(query)) setResult(result);
      },
      onStale() {
        query.isStale = true;
      },
      onError(error) {
        onError(error);
        setResult(null);
      },
    });

    return () => {
      stopListener();
      openQueries.delete(query);
      setResult(null);
    };
  }

  function watchDocument(path, observer) {
    let stopListener = null;
    let handoverTimer = null;
    let followedQuery = null;

    function findRecord(query) {
      return query.result?.data.find(({ id }) => `${query.path}/${id}` === path);
    }

    function closeListener() {
      clearTimeout(handoverTimer);
      stopListener?.();
      stopListener = null;
    }

    function followQuery(query) {
      closeListener();
      followedQuery = query;
      // `onData` means that the server has just confirmed the data, so a stale row is not reported.
      if (query.isStale) return;
      observer.onData({ data: findRecord(query), hasPendingWrites: query.result.hasPendingWrites });
    }

    function followQueryOrListen() {
      const holdingQueries = [...openQueries].filter(findRecord);
      const holdingQuery = holdingQueries.find(({ isStale }) => !isStale) ?? holdingQueries[0];
      if (holdingQuery) followQuery(holdingQuery);
      else stopListener = client.watchDocument(path, observer);
    }

    function handleQueryChange(query) {
      if (findRecord(query)) {
        followQuery(query);
      } else if (query === followedQuery) {
        followedQuery = null;
        // The SDK reports each query of a snapshot in a timer of its own, so a document that left
        // this query may be about to enter another.
        handoverTimer = setTimeout(followQueryOrListen);
      }
    }

    queryChangeHandlers.add(handleQueryChange);
    followQueryOrListen();

    return () => {
      queryChangeHandlers.delete(handleQueryChange);
      closeListener();
    };
  }

  return { watchDocument, watchQuery };
}
