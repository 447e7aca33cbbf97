-- AlterTable
ALTER TABLE "Session" ADD COLUMN     "deviceId" TEXT;
