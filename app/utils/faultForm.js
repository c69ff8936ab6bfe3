export const BLANK_FAULT = Object.freeze({ description: '', severity: null, photos: Object.freeze([]) });

/** What a driver fills in on the fault sheet. */
export const fieldsOf = ({ description, severity, photos }) => ({ description: description.trim(), severity, photos });

/** Whether anything has been typed, chosen or photographed since a fault form was opened. */
export const isEdited = (form) => JSON.stringify(fieldsOf(form)) !== JSON.stringify(fieldsOf(form.opened_as));
