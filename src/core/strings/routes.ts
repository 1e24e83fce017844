export const routes = { loading: 'Loading bus routes…' };
