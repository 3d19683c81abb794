export const HELP = `Mietfluss shows private landlords what their properties really earn.

Usage:
  mietfluss                 Serve the app and its API
  mietfluss --sandbox       The same, with sample banks to try, and with mail printed here
  mietfluss backup FILE     Write all data to a new file, also while the server runs
  mietfluss restore FILE    Read a backup into a database that has no owners yet
  mietfluss banks FILE      Print a bank directory made from the Bundesbank's Bankleitzahlendatei

Options:
  --settings FILE           Read NAME=value lines; the environment takes precedence
  -h, --help                Show this help
  -v, --version             Show the version

Main settings (docs/operating.md lists all):
  PORT                      The port to serve on (4004)
  MIETFLUSS_HOST            The address to listen on (127.0.0.1); any other needs TLS and secrets
  MIETFLUSS_DATA_DIR        The folder for the embedded database and generated secrets
  MIETFLUSS_DATABASE_URI    A MongoDB replica set to use instead of the embedded one
  MIETFLUSS_SMTP_URL        The mail server, such as smtps://user:password@mail.example
  MIETFLUSS_BANKS_FILE      The bank directory`
