import type { Services } from './Services';

export interface TrackedServices extends Services {
  /** Whether a picker, share sheet, payment sheet or system prompt of the app is open. */
  isSystemFlowOpen: () => boolean;
}

/** Delegates to `service` by prototype, so that a class instance keeps its other methods. */
function overrideMembers<Service extends object>(
  service: Service,
  members: Partial<Service>
): Service {
  return Object.assign(Object.create(service) as Service, members);
}

/**
 * Counts the pending calls that present system UI. Android reports each of them as a move to
 * the background, which the app lock must not treat as the user leaving the app.
 */
export function trackSystemFlows(services: Services): TrackedServices {
  const { entitlement, files, health, pdfPrinter, reminderScheduler, security } = services;
  let openFlowCount = 0;

  async function runFlow<Result>(startFlow: () => Promise<Result>): Promise<Result> {
    openFlowCount += 1;
    try {
      return await startFlow();
    } finally {
      openFlowCount -= 1;
    }
  }

  return {
    ...services,
    isSystemFlowOpen: () => openFlowCount > 0,
    entitlement: overrideMembers(entitlement, {
      subscribe: productId => runFlow(() => entitlement.subscribe(productId)),
      restore: () => runFlow(() => entitlement.restore()),
    }),
    files: overrideMembers(files, {
      pickFile: () => runFlow(() => files.pickFile()),
      shareFile: file => runFlow(() => files.shareFile(file)),
    }),
    health: overrideMembers(health, {
      requestAccess: types => runFlow(() => health.requestAccess(types)),
    }),
    pdfPrinter: overrideMembers(pdfPrinter, {
      sharePdf: (...args) => runFlow(() => pdfPrinter.sharePdf(...args)),
    }),
    reminderScheduler: overrideMembers(reminderScheduler, {
      requestPermission: () => runFlow(() => reminderScheduler.requestPermission()),
    }),
    security: overrideMembers(security, {
      authenticateOwner: () => runFlow(() => security.authenticateOwner()),
    }),
  };
}
