// Import this first: the Admin SDK's environment is derived from it while modules load.
process.env.CUELIGHT_BACKEND = 'development';
