module.exports = require('@akin/app/babel.config');
