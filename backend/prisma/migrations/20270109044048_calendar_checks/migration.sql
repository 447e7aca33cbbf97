ALTER TABLE "BsYear" ADD CONSTRAINT "BsYear_monthLengths_check"
  CHECK (cardinality("monthLengths") = 12 AND "monthLengths" <@ ARRAY[29, 30, 31, 32]);
ALTER TABLE "CalendarEvent" ADD CONSTRAINT "CalendarEvent_bsDate_check" CHECK ("bsDate" ~ '^\d{4}-\d\d-\d\d$');
ALTER TABLE "Tithi" ADD CONSTRAINT "Tithi_bsDate_check" CHECK ("bsDate" ~ '^\d{4}-\d\d-\d\d$');
ALTER TABLE "Tithi" ADD CONSTRAINT "Tithi_number_check" CHECK ("number" BETWEEN 1 AND 30);
ALTER TABLE "DayOffRule" ADD CONSTRAINT "DayOffRule_weekdays_check" CHECK ("weekdays" <@ ARRAY[0, 1, 2, 3, 4, 5, 6]);
ALTER TABLE "Compatibility" ADD CONSTRAINT "Compatibility_order_check" CHECK ("signA" <= "signB");
ALTER TABLE "Compatibility" ADD CONSTRAINT "Compatibility_score_check" CHECK ("score" BETWEEN 0 AND 100);
