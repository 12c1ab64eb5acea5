/** The refusals that only the back office can get, with their HTTP status. */
export const ADMIN_PROBLEM_STATUS = {
  cross_site_request: 403,
  wrong_credentials: 403,
  wrong_password: 403,
  own_password: 403,
  email_taken: 409,
  last_editor: 409,
  edit_conflict: 409,
  spot_in_use: 409,
  spot_not_published: 409,
  not_a_draft: 409,
  unknown_spot: 422,
  unknown_image: 422,
  unreadable_image: 422,
  too_many_pixels: 422,
  import_refused: 422,
  too_many_attempts: 429,
} as const;
