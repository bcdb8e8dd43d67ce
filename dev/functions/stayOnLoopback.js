// The CLI's discovery process inherits no environment, so the entry imports this module first.
import { redirectMetadataRequests } from '../loopback.js';

redirectMetadataRequests();
