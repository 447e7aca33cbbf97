-- CreateEnum
CREATE TYPE "Topic" AS ENUM ('breaking', 'pack', 'matches');

-- CreateEnum
CREATE TYPE "Theme" AS ENUM ('light', 'dark', 'system');

-- AlterTable
ALTER TABLE "Device" ADD COLUMN     "language" "Language" NOT NULL DEFAULT 'en',
ADD COLUMN     "theme" "Theme" NOT NULL DEFAULT 'system',
ADD COLUMN     "topics" "Topic"[];

-- CreateTable
CREATE TABLE "Notification" (
    "id" TEXT NOT NULL,
    "eventKey" TEXT NOT NULL,
    "topic" "Topic" NOT NULL,
    "targetId" TEXT,
    "text" JSONB NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Notification_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "Notification_eventKey_key" ON "Notification"("eventKey");

-- CreateIndex
CREATE INDEX "Notification_topic_createdAt_idx" ON "Notification"("topic", "createdAt");

-- CreateIndex
CREATE INDEX "Notification_targetId_idx" ON "Notification"("targetId");

-- CreateIndex
CREATE INDEX "Device_pushToken_idx" ON "Device"("pushToken");
