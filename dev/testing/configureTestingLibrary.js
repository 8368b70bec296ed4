const { configure } = require('@testing-library/react-native');

// Screens load from SQLite, and a machine that runs several suites at once is slow.
configure({ asyncUtilTimeout: 20_000 });
