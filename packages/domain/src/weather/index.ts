export * from './fire-outlook';
export * from './forecast';
export * from './summarize-days';
export * from './weather-steps';
