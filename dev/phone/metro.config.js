// A debug build requests /index.bundle, so this root selects the index.ts beside this file.
module.exports = { ...require('../../mobile/metro.config'), projectRoot: __dirname };
