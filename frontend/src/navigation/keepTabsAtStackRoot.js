/**
 * Stack router override that inserts `Tabs` under a restored state that lacks it. A link received
 * by a running, signed-out app is restored as a single route, which would have no back destination.
 */
export const keepTabsAtStackRoot = (router) => ({
  getRehydratedState(state, options) {
    const isMissingTabs =
      options.routeNames.includes('Tabs') && !state.routes.some(({ name }) => name === 'Tabs');
    const completeState = isMissingTabs ? { routes: [{ name: 'Tabs' }, ...state.routes] } : state;
    return router.getRehydratedState(completeState, options);
  },
});
