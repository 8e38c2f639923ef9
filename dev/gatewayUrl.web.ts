export const gatewayUrl = () => new URL(location.origin);
