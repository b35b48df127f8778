// Function discovery does not inherit the shell's environment, so the entry sets this itself.
// Without it, Google's auth library probes the Compute Engine metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
