import { buildProduction } from './production-server';

export const setup = buildProduction;
