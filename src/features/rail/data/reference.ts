import { createNetwork, type RailReference } from '../domain/network';
import network from './network.json';

/** Lines and stations. reference.test.ts checks the file's shape. */
export const railNetwork = createNetwork(network as RailReference);
