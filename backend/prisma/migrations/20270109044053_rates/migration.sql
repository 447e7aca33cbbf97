-- CreateEnum
CREATE TYPE "RateKind" AS ENUM ('forex', 'metal', 'fuel');

-- CreateEnum
CREATE TYPE "RateOrigin" AS ENUM ('source', 'editor', 'carried_over');

-- CreateEnum
CREATE TYPE "RateAnomaly" AS ENUM ('jump', 'no_price', 'buy_above_sell');

-- CreateTable
CREATE TABLE "Rate" (
    "kind" "RateKind" NOT NULL,
    "code" TEXT NOT NULL,
    "date" DATE NOT NULL,
    "buy" DECIMAL(10,2),
    "sell" DECIMAL(10,2),
    "price" DECIMAL(10,2),
    "origin" "RateOrigin" NOT NULL,
    "effectiveAt" TIMESTAMPTZ(3) NOT NULL,
    "checkedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Rate_pkey" PRIMARY KEY ("code","date")
);

-- CreateTable
CREATE TABLE "HeldReading" (
    "id" TEXT NOT NULL,
    "fingerprint" TEXT NOT NULL,
    "kind" "RateKind" NOT NULL,
    "code" TEXT NOT NULL,
    "date" DATE NOT NULL,
    "buy" DECIMAL(10,2),
    "sell" DECIMAL(10,2),
    "price" DECIMAL(10,2),
    "effectiveAt" TIMESTAMPTZ(3) NOT NULL,
    "anomaly" "RateAnomaly" NOT NULL,
    "message" TEXT NOT NULL,
    "settledAt" TIMESTAMPTZ(3),

    CONSTRAINT "HeldReading_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RateEndpoint" (
    "urlHash" TEXT NOT NULL,
    "kind" "RateKind" NOT NULL,

    CONSTRAINT "RateEndpoint_pkey" PRIMARY KEY ("urlHash")
);

-- CreateIndex
CREATE UNIQUE INDEX "HeldReading_fingerprint_key" ON "HeldReading"("fingerprint");

-- CreateIndex
CREATE INDEX "HeldReading_settledAt_kind_idx" ON "HeldReading"("settledAt", "kind");

-- A currency has a buy and a sell price. Only a metal can be without a price, and none is zero.
ALTER TABLE "Rate" ADD CONSTRAINT "Rate_prices_check" CHECK (
    ("buy" IS NOT NULL) = ("kind" = 'forex')
    AND ("sell" IS NOT NULL) = ("kind" = 'forex')
    AND ("kind" = 'metal' OR ("price" IS NOT NULL) = ("kind" = 'fuel'))
);
ALTER TABLE "Rate" ADD CONSTRAINT "Rate_positive_check" CHECK (LEAST("buy", "sell", "price") > 0);
