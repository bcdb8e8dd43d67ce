let environment = null;

/** Holds what the entry point passed to `App`: `{ connection, PaymentSheet, settings }`. */
export function setEnvironment(value) {
  environment = value;
}

export function getEnvironment() {
  return environment;
}

export function getConnection() {
  return environment.connection;
}
