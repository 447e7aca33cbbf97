-- CreateTable
CREATE TABLE "SuspendedAddress" (
    "addressHash" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "SuspendedAddress_pkey" PRIMARY KEY ("addressHash")
);
