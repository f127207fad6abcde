import { parseLine, parseNotes, readFields, readSections, required } from './fields';
import { objectFrom } from './lists';

export const questionField = id => `question@${id}`;

export const questionsToForm = questions => ({
  questions,
  ...Object.fromEntries(questions.map(({ id, text }) => [questionField(id), text])),
});

export const appointmentToForm = (appointment, { notes, questions, attachments }) => ({
  date: appointment?.date ?? null,
  time: appointment?.time ?? null,
  professional: appointment?.professional ?? '',
  reason: appointment?.reason ?? '',
  placeName: appointment?.placeName ?? '',
  address: appointment?.address ?? '',
  remindersOn: appointment?.remindersOn ?? true,
  notes: notes ?? '',
  attachments,
  ...questionsToForm(questions),
});

/** A question that was left empty is dropped. */
export const readQuestions = values => {
  const fields = values.questions.map(({ id }) => questionField(id));
  const { value, errors } = readFields(
    objectFrom(fields, field => parseNotes(values[field] ?? ''))
  );
  if (errors) return { errors };
  const questions = values.questions.map(each => ({
    ...each,
    text: value[questionField(each.id)],
  }));
  return { value: { questions: questions.filter(({ text }) => text) } };
};

export const readAppointmentForm = values =>
  readSections([
    readFields({
      date: required({ value: values.date }, 'date_missing'),
      time: { value: values.time },
      professional: parseLine(values.professional),
      reason: parseLine(values.reason),
      placeName: parseLine(values.placeName),
      address: parseLine(values.address),
      remindersOn: { value: values.remindersOn },
      notes: parseNotes(values.notes),
      attachments: { value: values.attachments },
    }),
    readQuestions(values),
  ]);
