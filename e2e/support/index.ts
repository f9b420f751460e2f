export * from './app';
export * from './brokerages';
export * from './mail';
export * from './screenshots';
