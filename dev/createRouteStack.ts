import type {Navigator, Route} from '../services/Navigator';
import {createEmitter} from './createEmitter';

export type RouteStack = Navigator & {
  getRoutes(): Route[];
  subscribe(listener: () => void): () => void;
};

export function createRouteStack(): RouteStack {
  const changes = createEmitter<void>();
  let routes: Route[] = [{name: 'Home', params: {}}];
  return {
    getRoutes: () => routes,
    subscribe: listener => changes.subscribe(listener).remove,
    async openScreen(route) {
      routes = [...routes, route];
      changes.emit();
    },
    async closeScreen(name) {
      routes = routes.filter(route => route.name !== name);
      changes.emit();
    },
  };
}
