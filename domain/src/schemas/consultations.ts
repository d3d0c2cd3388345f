import Joi from 'joi';
import { MAX_NAME_LENGTH } from '../api/accounts';
import {
  MAX_MESSAGE_LENGTH,
  type ConsultationFields,
  type ConsultationRequest,
} from '../api/consultations';
import { phoneSchema } from './accounts';
import { idSchema, typedText } from './common';

const fields = {
  name: typedText.max(MAX_NAME_LENGTH).required(),
  phone: phoneSchema.required(),
  preferredTime: typedText.max(100).required(),
  message: typedText.max(MAX_MESSAGE_LENGTH).allow('').default(''),
};

export const consultationFieldsSchema = Joi.object<ConsultationFields>(fields);

export const consultationSchema = Joi.object<ConsultationRequest>({
  ...fields,
  listingId: idSchema.required(),
}).required();
