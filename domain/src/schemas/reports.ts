import Joi from 'joi';
import {
  MAX_REPORT_PHOTOS,
  MAX_REPORT_TEXT_LENGTH,
  REPORT_REASONS,
  type ReportFields,
  type ReportRequest,
  type Resolution,
} from '../api/reports';
import { idSchema, typedText } from './common';
import { photoPathsSchema } from './listings';

const text = typedText.max(MAX_REPORT_TEXT_LENGTH);

const fields = {
  reason: Joi.string()
    .valid(...REPORT_REASONS)
    .required(),
  detail: text.when('reason', {
    is: 'other',
    then: Joi.required(),
    otherwise: Joi.string().allow('').default(''),
  }),
};

export const reportFieldsSchema = Joi.object<ReportFields>(fields);

export const reportSchema = Joi.object<ReportRequest>({
  ...fields,
  listingId: idSchema.required(),
  photoPaths: photoPathsSchema.max(MAX_REPORT_PHOTOS).default([]),
}).required();

export const resolutionSchema = Joi.object<Resolution>({
  action: Joi.string().valid('uphold', 'dismiss').required(),
  note: text.required(),
}).required();
