/** Most trips start here, so a package's artwork is of its first other destination. */
export const GATEWAY_DESTINATION_ID = 'srinagar';
