import Joi from 'joi';
import { PHOTO_PATH_PATTERN } from '../api/media';
import {
  MAX_REPORT_PHOTOS,
  MAX_REPORT_TEXT_LENGTH,
  REPORT_REASONS,
  type ReportFields,
  type ReportRequest,
  type Resolution,
} from '../api/reports';
import { typedText } from './accounts';
import { idSchema } from './common';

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
  photoPaths: Joi.array()
    .items(Joi.string().pattern(PHOTO_PATH_PATTERN, 'uploaded photo'))
    .unique()
    .max(MAX_REPORT_PHOTOS)
    .default([]),
}).required();

export const resolutionSchema = Joi.object<Resolution>({
  action: Joi.string().valid('uphold', 'dismiss').required(),
  note: text.required(),
}).required();
