// TODO(social): define PushGateway and its factory.
export type PushGatewayFactory = () => object;
