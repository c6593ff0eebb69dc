import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query's data on the device, so that its screen opens offline. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** Suppresses the default error toast, for forms that show the error themselves. */
      showsOwnError?: boolean;
    };
  }
}
