import { startAssistantModel } from '../services/assistantModel';
import { startCardGateway } from '../services/cardGateway';
import { startMailSink } from '../services/mailSink';

const SERVICES = {
  assistant: startAssistantModel,
  cardGateway: startCardGateway,
  mail: startMailSink,
};

/**
 * Starts every stand-in service on a free loopback port.
 * Returns `{services, environment, stop}`; `environment` configures the server to use them.
 */
export const startStandInServices = async () => {
  const services = {};
  for (const [name, startService] of Object.entries(SERVICES)) {
    services[name] = await startService();
  }
  const started = Object.values(services);
  return {
    services,
    environment: Object.assign({}, ...started.map(each => each.environment)),
    stop: () => Promise.all(started.map(service => service.stop())),
  };
};
