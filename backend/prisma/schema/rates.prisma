enum RateKind {
  forex
  metal
  fuel
}

enum RateOrigin {
  source
  editor
  /// An editor confirmed the previous price. A source may still replace it with the day's own.
  carried_over
}

enum RateAnomaly {
  jump
  no_price
  buy_above_sell
}

/// The published price of one item of rules/rates/catalog.js, from one Nepal date on.
model Rate {
  kind        RateKind
  code        String
  date        DateTime   @db.Date
  buy         Decimal?   @db.Decimal(10, 2)
  sell        Decimal?   @db.Decimal(10, 2)
  price       Decimal?   @db.Decimal(10, 2)
  origin      RateOrigin
  effectiveAt DateTime   @db.Timestamptz(3)
  checkedAt   DateTime   @db.Timestamptz(3)

  @@id([code, date])
}

/// A source's reading that waits for an editor. It is kept once settled, so it is not held again.
model HeldReading {
  id          String      @id @default(uuid())
  /// The code, date and prices, joined.
  fingerprint String      @unique
  kind        RateKind
  code        String
  date        DateTime    @db.Date
  buy         Decimal?    @db.Decimal(10, 2)
  sell        Decimal?    @db.Decimal(10, 2)
  price       Decimal?    @db.Decimal(10, 2)
  effectiveAt DateTime    @db.Timestamptz(3)
  anomaly     RateAnomaly
  message     String
  settledAt   DateTime?   @db.Timestamptz(3)

  @@index([settledAt, kind])
}

/// The kind of rate, and so the format, that a source's URL was found to serve.
model RateEndpoint {
  urlHash String   @id
  kind    RateKind
}
