# Raise this before publishing: a phone replaces its course only with a higher version.
version: 2

# Published ids that were removed on purpose. A retired id is never used again.
retired: []
