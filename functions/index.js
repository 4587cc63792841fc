import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions.js';
import { createMailer } from './mail/createMailer.js';
import { createPushGateway } from './notifications/createPushGateway.js';

const region = defineString('FUNCTIONS_REGION');
const smtpUrl = defineSecret('SMTP_URL');
const fromAddress = defineString('MAIL_FROM_ADDRESS');
const signInPageUrl = defineString('SIGN_IN_PAGE_URL');

function getRequiredValue(parameter) {
  const value = parameter.value();
  if (!value) throw new Error(`${parameter.name} must be set`);
  return value;
}

function createDependencies() {
  const firestore = getFirestore();
  return {
    firestore,
    auth: getAuth(),
    clock: { now: Date.now },
    mailer: createMailer({
      smtpUrl: getRequiredValue(smtpUrl),
      fromAddress: getRequiredValue(fromAddress),
    }),
    pushGateway: createPushGateway({ firestore }),
    config: { signInPageUrl: getRequiredValue(signInPageUrl) },
  };
}

initializeApp();
setGlobalOptions({ region, secrets: [smtpUrl] });

export const cloudFunctions = createFunctions(once(createDependencies));
