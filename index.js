import launcher from './src/api/launcher';

// App is required late: in a browser, Skia must have loaded before anything imports it.
launcher.start(() => require('./App').default);
