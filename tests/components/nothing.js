// Stands for font files, and for .env: no test may reach the project that is set there.
module.exports = {};
